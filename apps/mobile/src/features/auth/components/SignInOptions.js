import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../../../adapters/context';
import {
  Avatar,
  Button,
  ErrorNotice,
  Gradient,
  Icon,
  LightStatusBar,
  Row,
  Stack,
  Text,
  TextLink,
} from '../../../components/ui';
import { skipSignIn } from '../../../state/session';
import { colors, radii, sizes, spacing } from '../../../theme';
import { signInWithLine } from '../session';
import { LineButton } from './LineButton';

const BENEFITS = [
  { icon: 'clock-fast', text: 'เห็นเวลาว่างและคิวแบบสด' },
  { icon: 'star-four-points-outline', text: 'สะสมแต้มได้ทุกสาขา' },
  { icon: 'wallet-outline', text: 'เติมเงินรับโบนัส จ่ายสะดวก' },
];

function Introduction() {
  return (
    <Stack gap="lg" padding="xl">
      <Avatar isSquare icon="calendar-check" tone="action" size={sizes.thumbnail} />
      <Stack>
        <Text role="heading" variant="display" color="onPrimary">
          ตามนัด
        </Text>
        <Text variant="strong" color="onPrimaryMuted">
          จองคิวร้านโปรดได้ทุกเวลา ไม่ต้องโทร
        </Text>
      </Stack>
      <Stack gap="md">
        {BENEFITS.map(({ icon, text }) => (
          <Row key={icon} gap="md">
            <Icon name={icon} color="action" />
            <Text color="onPrimary">{text}</Text>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

export function SignInOptions() {
  const navigation = useNavigation();
  const adapters = useAdapters();
  const insets = useSafeAreaInsets();
  const signInMutation = useMutation({ mutationFn: () => signInWithLine(adapters) });

  function handleSkipPress() {
    skipSignIn();
    if (navigation.canGoBack()) {
      navigation.goBack();
    }
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <LightStatusBar />
      <Gradient style={[styles.introduction, { paddingTop: insets.top }]}>
        <Introduction />
      </Gradient>
      <Stack
        gap="md"
        padding="xl"
        style={[styles.options, { paddingBottom: spacing.xl + insets.bottom }]}
      >
        <Text role="heading" variant="title">
          เข้าสู่ระบบ
        </Text>
        <ErrorNotice error={signInMutation.error} />
        <LineButton isLoading={signInMutation.isPending} onPress={signInMutation.mutate} />
        <Button
          variant="outline"
          icon="email-outline"
          label="ใช้อีเมล"
          onPress={() => navigation.navigate('EmailSignIn')}
        />
        <Button variant="text" label="ดูร้านก่อน" onPress={handleSkipPress} />
        <Row justify="center">
          <TextLink
            label="อ่านนโยบายความเป็นส่วนตัว"
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
        </Row>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  introduction: { flexGrow: 1, justifyContent: 'center', paddingBottom: radii.xl },
  options: {
    marginTop: -radii.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
});
