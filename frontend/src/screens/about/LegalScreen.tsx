import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Heading, Text } from '../../components/Text';
import { privacy } from '../../i18n/messages/privacy';
import { terms } from '../../i18n/messages/terms';
import { useLocale, useT } from '../../i18n/useT';
import type { ScreenProps } from '../routes';

const PAGES = { privacy, terms };

/** Also opens from Welcome, so it must not need a session. */
export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const t = useT('about');
  const { page } = route.params;
  const sections = Object.values<{ title: string; body: string }>(PAGES[page][useLocale()]);
  return (
    <Screen header={<Header title={t(`page.${page}`)} />}>
      {/* It takes focus so that a keyboard can scroll a page that has no controls. */}
      <Column gap="md" tabIndex={0}>
        {sections.map(({ title, body }, index) => (
          <Card key={title} look={index === 0 ? 'tinted' : 'plain'}>
            <Heading>{title}</Heading>
            {body.split('\n').map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
      </Column>
    </Screen>
  );
}
