import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';

import { useCsvExport } from '../../hooks/useCsvExport';
import { Notice } from '../Notice';
import { HeaderMenu } from '../screen/HeaderMenu';
import { Screen } from '../screen/Screen';
import { Toolbar } from '../screen/Toolbar';
import { SkeletonRows } from '../SkeletonRows';
import { StateMessage } from '../StateMessage';
import { FloatingButton } from './FloatingButton';
import { ListSearchBar } from './ListSearchBar';
import { PagedList } from './PagedList';

function describeNoMatches({ hasFilters, searchText }) {
  if (!hasFilters) return 'Nothing matches this search.';
  return searchText
    ? 'Nothing matches this search and these filters.'
    : 'Nothing matches these filters.';
}

/**
 * A module's list: header, search, filters, rows and every state. Other props go to PagedList.
 *
 * @param {object} props
 * @param {object} props.list The result of `useFilteredList`.
 * @param {React.ReactNode} [props.segments] Stays visible while the list is empty.
 * @param {React.ComponentType} [props.filterFields] The fields of the Filter sheet; gets `form`.
 * @param {React.ReactNode} [props.chips]
 * @param {{ icon: object, title: string, message: string }} props.empty
 * @param {{ label: string, onPress: () => void }} [props.createAction]
 * @param {string} [props.importResource] The resource of POST /imports/{resource}.
 * @param {boolean} [props.isExportable]
 * @param {object[]} [props.menuActions] Further actions of the header's menu.
 */
export function ListScreen({
  title,
  list,
  segments,
  searchPlaceholder,
  filterFields,
  chips,
  header,
  empty,
  skeleton = <SkeletonRows />,
  createAction,
  importResource,
  isExportable,
  menuActions = [],
  children,
  ...listProps
}) {
  const navigation = useNavigation();
  const { exportCsv, isExporting } = useCsvExport();
  const isEmpty = list.items?.length === 0 && !list.isFiltered && !list.query.isPlaceholderData;

  const importAction = importResource && {
    label: 'Import from CSV',
    needsConnection: true,
    onPress: () => navigation.navigate('Import', { resource: importResource }),
  };
  const exportAction = isExportable && {
    label: 'Export CSV',
    description: 'Everything that matches the search and filters',
    icon: Share,
    needsConnection: true,
    onPress: () => exportCsv(list.request),
  };
  const actions = [...menuActions, importAction && { ...importAction, icon: FileUp }, exportAction];

  const emptyState = isEmpty ? (
    <StateMessage
      {...empty}
      action={createAction && { ...createAction, icon: Plus, needsConnection: true }}
      secondaryAction={importAction}
    />
  ) : (
    <StateMessage
      icon={SearchX}
      title="No matches"
      message={describeNoMatches(list)}
      action={{
        label: list.hasFilters ? 'Clear filters' : 'Clear search',
        variant: 'tinted',
        onPress: list.clearFilters,
      }}
      isCompact
    />
  );

  return (
    <Screen
      title={title}
      query={list.query}
      headerActions={<HeaderMenu title={title} actions={actions} />}
      skeleton={skeleton}
      hasToolbar
      isBlank={isEmpty}
    >
      {(segments || !isEmpty) && (
        <Toolbar>
          {segments}
          {!isEmpty && (searchPlaceholder || filterFields) && (
            <ListSearchBar
              list={list}
              placeholder={searchPlaceholder}
              filterFields={filterFields}
            />
          )}
          {!isEmpty && chips}
          {isExporting && <Notice tone="blue" icon={Share} message="Preparing the file…" />}
        </Toolbar>
      )}
      <PagedList
        list={list}
        header={!isEmpty && header}
        emptyState={emptyState}
        skeleton={skeleton}
        {...listProps}
      />
      {createAction && !isEmpty && <FloatingButton {...createAction} />}
      {children}
    </Screen>
  );
}
