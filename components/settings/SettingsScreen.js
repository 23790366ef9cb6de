import ScreenFrame from '../ui/ScreenFrame';

export default function SettingsScreen() {
    return <ScreenFrame title="SettingsScreen" />;
}
