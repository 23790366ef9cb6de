/** tvOS has no web view. */
export default function ImportHost() {
    return null;
}
