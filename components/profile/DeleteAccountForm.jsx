import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeDirectionMarks } from '../../functions/src/domain/text.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { Button } from '../ui/Button.jsx';
import { Card } from '../ui/Card.jsx';
import { Screen } from '../ui/Screen.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { TextField } from '../ui/TextField.jsx';
import { IconList } from './IconList.jsx';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountForm({ isDeleting, error, onDelete, ...screenProps }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed = removeDirectionMarks(confirmation).trim().toUpperCase() === CONFIRMATION_WORD;
  const erasedItems = [
    { icon: 'account-remove', text: t('deleteAccount.erased.account') },
    { icon: 'image-remove', text: t('deleteAccount.erased.photos') },
    { icon: 'gift-off', text: t('deleteAccount.erased.rewards') },
  ];

  const footer = (
    <>
      <TextField
        label={t('deleteAccount.confirmationLabel', { word: CONFIRMATION_WORD })}
        value={confirmation}
        error={error && getErrorMessage(error)}
        onChangeText={setConfirmation}
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoCorrect={false}
        isLeftToRight
        className="-mx-5 -mt-3 border-t-2 border-border px-5 pt-3"
      />
      <Button
        label={t('deleteAccount.submit')}
        variant="danger"
        isDisabled={!isConfirmed}
        isLoading={isDeleting}
        onPress={onDelete}
      />
    </>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      <SectionLabel>{t('deleteAccount.erasedLabel')}</SectionLabel>
      <Card>
        <IconList items={erasedItems} tone="danger" />
      </Card>
      <SectionLabel>{t('deleteAccount.keptLabel')}</SectionLabel>
      <Card>
        <IconList items={[{ icon: 'map-marker-check', text: t('deleteAccount.keptReports') }]} />
      </Card>
      <Button
        label={t('deleteAccount.exportFirst')}
        icon="tray-arrow-down"
        variant="plain"
        isCompact
        onPress={() => router.navigate('/settings/export')}
      />
    </Screen>
  );
}
