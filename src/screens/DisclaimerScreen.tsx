import { DisclaimerPoints } from '../components/shell/DisclaimerPoints';
import { Logo } from '../components/shell/Logo';
import { Button, Column, Heading, Screen, Text } from '../components/ui';
import { SPACE } from '../constants/theme';

export function DisclaimerScreen({ onAccept }: { onAccept(): void }) {
  return (
    <Screen hasWash footer={<Button label="Accept" onPress={onAccept} />}>
      <Column gap="sm" style={{ paddingTop: SPACE.xl, paddingBottom: SPACE.sm }}>
        <Logo />
        <Heading preset="title" style={{ marginTop: SPACE.sm }}>
          Welcome to Almaway
        </Heading>
        <Text ink="muted">From “where could I get in?” to “which offer can we afford?”</Text>
      </Column>
      <DisclaimerPoints />
    </Screen>
  );
}
