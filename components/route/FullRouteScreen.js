import ScreenFrame from '../ui/ScreenFrame';

export default function FullRouteScreen() {
    return <ScreenFrame title="FullRouteScreen" />;
}
