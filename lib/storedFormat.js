import * as v from 'valibot';

const envelope = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), state: v.unknown() }),
);

/**
 * How a store's state is kept as text: `{ version, state }`. A new field needs only a default in `schema`. A change of
 * meaning needs a function at the end of `migrations`, each of which turns the state of one version into the next's.
 */
export function storedFormat({ schema, migrations = [] }) {
    const version = migrations.length + 1;

    return {
        encode: state => JSON.stringify({ version, state }),

        /** Throws when the text is damaged, or of a later version. */
        decode(text) {
            const stored = v.parse(envelope, text);
            if (stored.version > version) throw new RangeError(`Version ${stored.version} is newer than ${version}`);
            return v.parse(
                schema,
                migrations.slice(stored.version - 1).reduce((state, migrate) => migrate(state), stored.state),
            );
        },
    };
}
