import { SearchScreen } from './SearchScreen';

export const searchModule = { stackScreens: { Search: SearchScreen } };
