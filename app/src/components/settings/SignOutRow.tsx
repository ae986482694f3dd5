import { signOut } from '../../api/sessions';
import { confirm } from '../../store/feedback';
import { currentAccess } from '../../store/session';
import { Row } from '../ui/Rows';

export function SignOutRow({ label, question, consequence }: { label: string; question: string; consequence: string }) {
  async function ask() {
    const access = currentAccess();
    if (access && (await confirm({ title: question, message: consequence, confirmLabel: label })))
      signOut(access.token);
  }
  return <Row icon="log-out-outline" title={label} onPress={ask} />;
}
