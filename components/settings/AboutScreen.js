import ScreenFrame from '../ui/ScreenFrame';

export default function AboutScreen() {
    return <ScreenFrame title="AboutScreen" />;
}
