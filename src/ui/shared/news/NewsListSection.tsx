import type { ComponentProps, ReactElement } from 'react';

import type { NewsItem } from '@domain/types';

import { CardList } from '../components/Card';
import { Section } from '../components/Section';
import { NewsRow } from './NewsRow';

type Props = Pick<ComponentProps<typeof Section>, 'title' | 'action'> & { items: NewsItem[] };

/** A titled card of news items. It renders nothing for an empty list. */
export function NewsListSection({ title, action, items }: Props): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Section title={title} action={action}>
      <CardList>
        {items.map(item => (
          <NewsRow key={item.id} item={item} />
        ))}
      </CardList>
    </Section>
  );
}
