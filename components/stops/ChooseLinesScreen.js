import ScreenFrame from '../ui/ScreenFrame';

export default function ChooseLinesScreen() {
    return <ScreenFrame title="ChooseLinesScreen" />;
}
