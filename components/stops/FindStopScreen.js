import ScreenFrame from '../ui/ScreenFrame';

export default function FindStopScreen() {
    return <ScreenFrame title="FindStopScreen" />;
}
