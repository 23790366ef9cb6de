import ScreenFrame from '../ui/ScreenFrame';

export default function WallSettingsScreen() {
    return <ScreenFrame title="WallSettingsScreen" />;
}
