import ScreenFrame from '../ui/ScreenFrame';

export default function SavedStopsScreen() {
    return <ScreenFrame title="SavedStopsScreen" />;
}
