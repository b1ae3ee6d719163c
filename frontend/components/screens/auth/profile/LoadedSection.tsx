import type { ReactNode } from 'react';
import { useTexts } from '../../../../hooks/useTexts';
import { commonTexts } from '../../../../locales/common';
import { explainError } from '../../../../services/api/explain-error';
import { Button } from '../../../common/Button';
import { Explained } from '../../../layouts/Explained';
import { FormSection } from '../../../layouts/FormSection';
import { Loaded, type Query } from '../../../layouts/States';

interface Props<Data> {
  legend: string;
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Its failure takes one line, since the rest of the page works without it. */
export function LoadedSection<Data>({ legend, query, children }: Props<Data>) {
  const t = useTexts(commonTexts);
  return (
    <FormSection legend={legend}>
      {query.error && query.data === undefined ? (
        <Explained text={explainError(query.error)}>
          <Button
            mode="tonal"
            label={t('retry')}
            accessibilityLabel={`${t('retry')}: ${legend}`}
            onPress={query.refetch}
          />
        </Explained>
      ) : (
        <Loaded query={query}>{children}</Loaded>
      )}
    </FormSection>
  );
}
