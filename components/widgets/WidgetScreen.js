import ScreenFrame from '../ui/ScreenFrame';

export default function WidgetScreen() {
    return <ScreenFrame title="WidgetScreen" />;
}
