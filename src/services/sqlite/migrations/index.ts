import {FORMAT_1} from './format1';
import {FORMAT_2} from './format2';

/** A database's `user_version` is the number of these that it has been through. */
export const MIGRATIONS: readonly (readonly string[])[] = [FORMAT_1, FORMAT_2];
