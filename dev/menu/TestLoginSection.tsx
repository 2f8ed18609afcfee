import {useMutation} from '@tanstack/react-query';

import {Column} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {useToast} from '@/components/Toast';
import {useServices} from '@/services/ServicesContext';

import {TEST_LOGINS, type TestLogin} from '../seed/testLogins';
import {signInTestLogin} from '../services/signInTestLogin';

export function TestLoginSection({onSignedIn}: {onSignedIn(): void}) {
  const {connectFirebase} = useServices();
  const showToast = useToast();
  const {mutate: signIn} = useMutation({
    mutationFn: ({email}: TestLogin) =>
      signInTestLogin(connectFirebase().auth, email),
    onSuccess: (_result, {displayName}) => {
      showToast({message: `Signed in as ${displayName}`});
      onSignedIn();
    },
    onError: ({message}) => showToast({message, isError: true}),
  });
  return (
    <Section title="Sign in as">
      <Column>
        {TEST_LOGINS.map(login => (
          <ListRow
            key={login.email}
            icon="person"
            title={login.displayName}
            subtitle={login.label}
            onPress={() => signIn(login)}
          />
        ))}
      </Column>
    </Section>
  );
}
