/** A browser imports in a worker. */
export default function ImportHost() {
    return null;
}
