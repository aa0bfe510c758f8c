import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredMessage, NavigationBar, QueryFallback, Screen } from '@/components';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { SearchStateView } from './SearchStateView';
import { useSearchDocuments } from './use-search-documents';

function SearchBody({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const documentsQuery = useSearchDocuments();
  const { documents, isError } = documentsQuery;

  if (documents?.length === 0) {
    return (
      <SearchStateView>
        <CenteredMessage
          title={t('history.search.emptyDiaryTitle')}
          message={t('history.search.emptyDiaryMessage')}
        />
      </SearchStateView>
    );
  }
  if (query === '' && !isError) {
    return (
      <SearchStateView>
        <CenteredMessage
          icon={Search}
          title={t('history.search.initialTitle')}
          message={t('history.search.initialMessage')}
        />
      </SearchStateView>
    );
  }
  if (!documents) {
    return (
      <SearchStateView>
        <QueryFallback query={documentsQuery} />
      </SearchStateView>
    );
  }
  return <SearchResults documents={documents} query={query} />;
}

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  return (
    <Screen
      header={
        <NavigationBar>
          <SearchField query={query} onChangeQuery={setQuery} />
        </NavigationBar>
      }
    >
      <SearchBody query={deferredQuery} />
    </Screen>
  );
}
