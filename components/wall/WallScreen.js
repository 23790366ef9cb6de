import ScreenFrame from '../ui/ScreenFrame';

export default function WallScreen() {
    return <ScreenFrame title="WallScreen" />;
}
