import { copyText } from './clipboard';
import { TextLink } from './ui';

/** Takes the options of `copyText`. */
export function CopyLink({ name, text }) {
  return (
    <TextLink
      icon="content-copy"
      label="คัดลอก"
      aria-label={`คัดลอก${name}`}
      onPress={() => copyText({ name, text })}
    />
  );
}
