import { FlatList } from 'react-native';

const DEFAULT_PAGE_SIZE = 50;

function FlashList(props) {
  return <FlatList initialNumToRender={DEFAULT_PAGE_SIZE} {...props} />;
}

module.exports = { FlashList };
