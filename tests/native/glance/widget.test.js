// Each platform has a widget of its own.
import './platformCases';
