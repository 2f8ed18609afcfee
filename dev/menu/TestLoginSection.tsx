import {useMutation} from '@tanstack/react-query';

import {Column} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {useToast} from '@/components/Toast';
import {useSession} from '@/features/account/useAccount';

import {TEST_LOGINS, type TestLogin} from '../seed/testLogins';

export function TestLoginSection({onSignedIn}: {onSignedIn(): void}) {
  const session = useSession();
  const showToast = useToast();
  const {mutate: signIn} = useMutation({
    mutationFn: (login: TestLogin) => session.signIn(login),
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
