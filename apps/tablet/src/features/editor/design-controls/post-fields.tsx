import { POST_HEIGHT_LIMITS, setPosts, type BeamLine, type PostPosition } from '@pergola/engine';
import { commonTexts } from '@pergola/locale';
import { deepEqual } from 'fast-equals';
import { useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Button, IconButton, Row, Select, Stack, Text, useTexts, type ChoiceOption } from '../../../ui';
import { useEditedDesign } from '../edited-design';
import { DesignLengthField } from './design-length-field';
import { useEdgeOptions } from './edge-options';
import { controlTexts } from './texts';

const STEP_MM = 50;

/** The text that names the end of `beam` from which offsets are measured. */
function getOffsetLabelKey({ start, end }: BeamLine): 'fromLeft' | 'fromRight' | 'fromBack' | 'fromFront' {
  const isAlongWidth = Math.abs(end.x - start.x) >= Math.abs(end.y - start.y);
  if (isAlongWidth) return start.x < end.x ? 'fromLeft' : 'fromRight';
  return start.y < end.y ? 'fromBack' : 'fromFront';
}

interface PostRowProps {
  postIndex: number;
  post: PostPosition;
  defaultHeightMm: number;
  beam: BeamLine | undefined;
  beamOptions: ChoiceOption<number>[];
  showsErrors: boolean;
  onChange: (postIndex: number, changes: Partial<PostPosition>, typedField?: string) => void;
  onRemove: (postIndex: number) => void;
}

const PostRow = memo(function PostRow({
  postIndex,
  post,
  defaultHeightMm,
  beam,
  beamOptions,
  showsErrors,
  onChange,
  onRemove,
}: PostRowProps): ReactNode {
  const t = useTexts(controlTexts);
  const tCommon = useTexts(commonTexts);
  const name = t('post', { number: postIndex + 1 });

  function renderLengthField(
    field: 'offsetMm' | 'heightMm',
    label: string,
    { min, max }: { min: number; max: number },
  ): ReactNode {
    const valueMm = post[field] ?? defaultHeightMm;
    return (
      <DesignLengthField
        label={label}
        value={valueMm}
        error={showsErrors && (valueMm < min || valueMm > max) ? t('range', { min, max }) : undefined}
        stepper={{ min, max, step: STEP_MM }}
        onChange={(lengthMm) => onChange(postIndex, { [field]: lengthMm }, `posts.${postIndex}.${field}`)}
      />
    );
  }

  return (
    <Stack role="group" aria-label={name} gap="sm">
      <Row>
        <Text variant="strong" grow>
          {name}
        </Text>
        <IconButton icon={X} label={`${tCommon('remove')}: ${name}`} onPress={() => onRemove(postIndex)} />
      </Row>
      <Select
        isInline
        label={t('beam')}
        value={post.beamIndex}
        options={beamOptions}
        onChange={(beamIndex) => onChange(postIndex, { beamIndex })}
      />
      {beam && renderLengthField('offsetMm', t(getOffsetLabelKey(beam)), { min: 0, max: beam.lengthMm })}
      {renderLengthField('heightMm', t('postHeight'), POST_HEIGHT_LIMITS)}
    </Stack>
  );
}, deepEqual);

export function PostFields({ showsErrors }: { showsErrors: boolean }): ReactNode {
  const t = useTexts(controlTexts);
  const { designAtom, assemblyAtom, editDesign } = useEditedDesign();
  const design = useAtomValue(designAtom);
  const assembly = useAtomValue(assemblyAtom);
  const edgeOptions = useEdgeOptions();
  const posts = design.posts ?? assembly.posts.map(({ position }) => position);
  const beamOptions = assembly.beamLines.flatMap(({ isWall }, beamIndex) => {
    const label =
      edgeOptions[beamIndex]?.label ?? t('crossBeam', { number: beamIndex - edgeOptions.length + 1 });
    return isWall ? [] : [{ value: beamIndex, label }];
  });

  const changePost = useLatestCallback<PostRowProps['onChange']>((postIndex, changes, typedField) => {
    const changedPosts = posts.map((post, index) => (index === postIndex ? { ...post, ...changes } : post));
    editDesign(setPosts(design, changedPosts), typedField);
  });
  const removePost = useLatestCallback((postIndex: number) => {
    const remainingPosts = posts.filter((_, index) => index !== postIndex);
    editDesign(setPosts(design, remainingPosts));
  });

  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('postsHint')}
      </Text>
      {posts.map((post, postIndex) => (
        <PostRow
          key={postIndex}
          postIndex={postIndex}
          post={post}
          defaultHeightMm={design.heightMm}
          beam={assembly.beamLines[post.beamIndex]}
          beamOptions={beamOptions}
          showsErrors={showsErrors}
          onChange={changePost}
          onRemove={removePost}
        />
      ))}
      {design.posts !== null && (
        <Button label={t('resetPosts')} onPress={() => editDesign({ posts: null })} />
      )}
    </>
  );
}
