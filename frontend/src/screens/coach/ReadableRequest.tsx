import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useT } from '../../i18n/useT';
import type { AiRequest } from '../../services/coach/nextRequest';
import { useFieldWords, type Field } from './useFieldWords';

type Value = string | number | null | Value[] | { [Name in Field]?: Value };

/** An object's fields. A subject has just one of its own, which stands in for it. */
function fieldsOf(value: object): [Field, Value][] {
  return (Object.entries(value) as [Field, Value][])
    .filter(([, inner]) => inner !== null)
    .flatMap((field) => (field[0] === 'subject' ? fieldsOf(field[1] as object) : [field]));
}

interface FactProps {
  label: string;
  words: string;
  /** Several values, which get lines of their own. */
  isCompound: boolean;
}

function Fact({ label, words, isCompound }: FactProps): ReactElement {
  const name = <Text tone="muted">{label}</Text>;
  return isCompound ? (
    <Column accessible>
      {name}
      <Text variant="caption" weight="medium">
        {words}
      </Text>
    </Column>
  ) : (
    <Row gap="xs" spread wrap accessible>
      {name}
      <Text weight="medium">{words}</Text>
    </Row>
  );
}

function Facts({ field, value }: { field: Field; value: Value }): ReactElement {
  const t = useT('aiPrivacy');
  const wordsFor = useFieldWords();

  function inWords(name: Field, part: Value): string {
    if (part === null) return t('none');
    if (typeof part !== 'object') return wordsFor(name, part);
    if (Array.isArray(part)) return part.map((item) => inWords(name, item)).join('\n') || t('none');
    const labelled = ([inner, item]: [Field, Value]) =>
      typeof item === 'number'
        ? `${t(`field.${inner}`)}\u00A0${inWords(inner, item)}`
        : inWords(inner, item);
    return fieldsOf(part).map(labelled).join(' · ');
  }

  if (value === null || typeof value !== 'object') return <Text>{inWords(field, value)}</Text>;
  return (
    <Column gap="sm">
      {fieldsOf(value).map(([name, part]) => (
        <Fact
          key={name}
          label={t(`field.${name}`)}
          words={inWords(name, part)}
          isCompound={typeof part === 'object' && Object.keys(part ?? {}).length > 0}
        />
      ))}
    </Column>
  );
}

/** Walks the request itself, so nothing can be sent that is not shown. */
export function ReadableRequest({ request }: { request: AiRequest }): ReactElement {
  const t = useT('aiPrivacy');
  const { locale, utcOffset, ...parts } = request;
  return (
    <>
      {fieldsOf(parts).map(([field, part]) => {
        const items = Array.isArray(part) ? part : [part];
        return (
          <Section key={field} label={t(`field.${field}`)}>
            {(items.length > 0 ? items : [null]).map((item, index) => (
              <Card key={index}>
                <Facts field={field} value={item} />
              </Card>
            ))}
          </Section>
        );
      })}
      <Card look="soft">
        <Facts field="locale" value={{ locale, utcOffset }} />
      </Card>
    </>
  );
}
