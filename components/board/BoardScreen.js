import ScreenFrame from '../ui/ScreenFrame';

export default function BoardScreen() {
    return <ScreenFrame title="BoardScreen" />;
}
