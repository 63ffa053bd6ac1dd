import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../keyValueStorage';

/** `RCTAsyncStorageExcludeFromBackup` keeps this store in iOS backups. */
export const keyValueStorage: KeyValueStorage = AsyncStorage;
