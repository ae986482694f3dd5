import { useTranslation } from 'react-i18next';
import { Snackbar } from 'react-native-paper';
import { useKeyboardHeight } from '../../services/keyboard';
import { dismissSnack, useFeedback } from '../../store/feedback';
import { paperTheme } from '../../theme/libraryThemes';
import { Button } from '../ui/Button';
import { Modal } from '../ui/Modal';
import { Txt } from '../ui/Txt';

const clearOfTabsAndFooter = 76;

/** Shows what `confirm` and `notify` ask for. */
export function FeedbackHost() {
  const { t } = useTranslation();
  const { question, snack } = useFeedback();
  const bottom = useKeyboardHeight() + clearOfTabsAndFooter;
  return (
    <>
      {snack && (
        <Snackbar
          key={snack.id}
          visible
          theme={paperTheme}
          duration={snack.action ? 7000 : 3500}
          action={snack.action}
          onDismiss={dismissSnack}
          wrapperStyle={{ bottom, maxWidth: 560, alignSelf: 'center' }}
        >
          <Txt variant="secondary" tone="light">
            {snack.message}
          </Txt>
        </Snackbar>
      )}
      {question && (
        <Modal
          aboveOthers
          title={question.title}
          onClose={() => question.answer(false)}
          actions={
            <>
              <Button label={question.confirmLabel} onPress={() => question.answer(true)} />
              <Button
                kind="text"
                compact
                label={question.cancelLabel ?? t('common.cancel')}
                onPress={() => question.answer(false)}
              />
            </>
          }
        >
          <Txt tone="muted">{question.message}</Txt>
        </Modal>
      )}
    </>
  );
}
