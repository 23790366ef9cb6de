import { requireNativeModule } from 'expo';

/** The watch and the top shelf list every stop, with the board's two buses a line. */
export const SNAPSHOT_SCOPE = { everyStop: true, perLine: 2 };

/** Hands the snapshot to the widgets and the watch, or on a TV to the top shelf. */
export const shareSnapshot = async snapshot => requireNativeModule('GlanceShare').share(JSON.stringify(snapshot));
