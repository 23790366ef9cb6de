import { FlashList } from '@shopify/flash-list';

export default function LongList(props) {
    return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
