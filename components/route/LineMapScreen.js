import ScreenFrame from '../ui/ScreenFrame';

export default function LineMapScreen() {
    return <ScreenFrame title="LineMapScreen" />;
}
