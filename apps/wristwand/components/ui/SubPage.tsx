import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Page } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';

type SubPageProps = { title: string; children: ReactNode };

/** A page that was opened from another, and leads back to it. */
export function SubPage({ title, children }: SubPageProps): ReactNode {
  const navigation = useNavigation();

  return (
    <Page top={0.04}>
      <PageTitle title={title} onBack={() => navigation.goBack()} />
      {children}
    </Page>
  );
}
