import { COMMENT_MAX_LENGTH, commentInputSchema } from '@nabura/domain/comments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useEnqueueComment } from '../../hooks/comments/useEnqueueComment';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCollection } from '../../hooks/useStoredRecords';
import type { CollectionDefinition } from '../../offline/recordStorage';
import { radii, spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { FieldError } from '../forms/FieldError';
import { TextBox } from '../forms/TextBox';
import { Footer } from '../layout/Footer';

/** Text that is typed but not sent, by contribution id. */
const DRAFT_COLLECTION: CollectionDefinition<string> = {
  name: 'commentDrafts',
  isKeptAfterSignOut: true,
};

interface CommentComposerProps {
  contributionId: string;
  onCommentQueued: () => void;
}

export function CommentComposer({ contributionId, onCommentQueued }: CommentComposerProps) {
  const { t } = useTranslation(['contributions', 'common']);
  const { crashReporter, random } = usePlatform();
  const enqueueComment = useEnqueueComment();
  const drafts = useCollection(DRAFT_COLLECTION);
  const [text, setText] = useState(() => drafts.getRecord(contributionId) ?? '');

  const parsedBody = commentInputSchema.shape.body.safeParse(text);
  const isTooLong = parsedBody.error?.issues[0]?.code === 'too_big';

  function changeText(nextText: string) {
    setText(nextText);
    const write = nextText
      ? drafts.putRecord(contributionId, nextText)
      : drafts.removeRecord(contributionId);
    write.catch(crashReporter.recordError);
  }

  const [sendComment] = useAsyncAction(async (body: string) => {
    await enqueueComment({ id: random.createUuid(), contributionId, body });
    changeText('');
    onCommentQueued();
  });

  const sendButton = parsedBody.success && (
    <IconButton
      variant="primary"
      icon="arrow-up"
      label={t('common:actions.send')}
      onPress={() => sendComment(parsedBody.data)}
    />
  );

  return (
    <Footer>
      <View style={styles.composer}>
        <FieldError
          message={
            isTooLong
              ? t('common:validation.textTooLong', { limit: COMMENT_MAX_LENGTH })
              : undefined
          }
        />
        <TextBox
          multiline
          aria-label={t('comments.add')}
          placeholder={t('comments.add')}
          value={text}
          onChangeText={changeText}
          isInvalid={isTooLong}
          trailing={sendButton}
          boxStyle={styles.box}
          style={styles.input}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  box: { paddingLeft: spacing.lg, paddingRight: 2, borderRadius: radii.sheet },
  input: { maxHeight: 140 },
});
