import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { commentFormSchema } from '../../domain/guidance';
import { getErrorMessage } from '../../feedback/getErrorMessage';
import { showErrorToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { useAction, type Task } from '../../hooks/useAction';
import { saveCommentDraft, sendComment, type CommentTarget } from '../../services/guidance/actions';

interface CommentFormState {
  control: Control<{ text: string }>;
  isEmpty: boolean;
  submit: Task;
}

/** The composer's form. Each change is saved as a draft, so leaving the screen needs no confirmation. */
export function useCommentForm(target: CommentTarget, initialText: string): CommentFormState {
  const book = useBook();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { text: initialText },
    // Clearing the input after a submit must not show "required".
    reValidateMode: 'onSubmit',
  });
  const text = useWatch({ control, name: 'text' });

  useEffect(() => {
    saveCommentDraft(book, target.refId, text).catch((error) =>
      showErrorToast(getErrorMessage(error)),
    );
  }, [book, target.refId, text]);

  const submit = useAction<[]>(
    handleSubmit(async (values) => {
      await sendComment(book, target, values.text);
      setValue('text', '');
    }),
  );

  return { control, isEmpty: text.trim() === '', submit };
}
