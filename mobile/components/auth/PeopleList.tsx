import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ListRow, Notice } from '@/components/ui';
import { useOnline } from '@/lib/api/connection';
import type { Person } from '@/lib/session/people';

interface Props {
  people: Person[];
  onChoose: (person: Person) => void;
}

/** The people signed in on this tablet, and nothing of their work. */
export function PeopleList({ people, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="w-full max-w-md shrink gap-2">
      <AppText role="heading" aria-level={1} size="title" strong>
        {t('lock.title')}
      </AppText>
      <AppText colour="ink-soft">{t('lock.advice')}</AppText>
      {!useOnline() && (
        <Notice tone="caution" text={t('banners.offline')} advice={t('lock.offline')} />
      )}
      {people.map((person) => (
        <ListRow key={person.id} title={person.name} onPress={() => onChoose(person)} />
      ))}
    </View>
  );
}
