import ScreenFrame from '../ui/ScreenFrame';

export default function StopCardScreen() {
    return <ScreenFrame title="StopCardScreen" />;
}
