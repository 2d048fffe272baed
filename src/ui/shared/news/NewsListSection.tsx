import type { ComponentProps, ReactElement } from 'react';

import type { NewsItem } from '@domain/types';

import { CardList } from '../components/Card';
import { Section } from '../components/Section';
import { NewsRow } from './NewsRow';

type Props = Pick<ComponentProps<typeof Section>, 'title' | 'action'> & {
  items: NewsItem[];
  note?: ReactElement;
};

/** A titled card of news items. It renders nothing for an empty list without a `note`. */
export function NewsListSection({ title, action, items, note }: Props): ReactElement | null {
  if (items.length === 0 && !note) return null;
  return (
    <Section title={title} action={action}>
      {items.length > 0 && (
        <CardList>
          {items.map(item => (
            <NewsRow key={item.id} item={item} />
          ))}
        </CardList>
      )}
      {note}
    </Section>
  );
}
