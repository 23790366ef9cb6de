import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAsset(module) {
    const { localUri } = await Asset.fromModule(module).downloadAsync();
    return new File(localUri).bytes();
}
