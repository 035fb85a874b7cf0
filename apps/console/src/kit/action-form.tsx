import Button from '@mui/material/Button';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Form, useNotify } from 'react-admin';
import { useFormContext, useFormState, type FieldValues } from 'react-hook-form';
import { ApiError } from '../data/api-error';
import { useText } from '../i18n/use-text';
import { Failure } from './failure';
import { useFailureText } from './use-reason-text';

const NO_RECORD = {};

/** A form's values before they are valid: a field that is still empty holds null. */
export type Unfilled<Values> = Values extends object
  ? { [Name in keyof Values]?: Unfilled<Values[Name]> | null }
  : Values;

export interface ActionFormProps<Values> {
  /** Read once, when the form opens: a refresh in the background never undoes typing. */
  defaultValues?: Unfilled<Values>;
  /** Rejects with an `ApiError` to keep the form open. */
  submit: (values: Values) => Promise<unknown>;
  onDone?: () => void;
  submitLabel?: string;
  /** The toast after success: "Saved" unless given, none when false. */
  doneText?: string | false;
  danger?: boolean;
  /** Places the fields, the failure if there is one, and the submit button. */
  layout: (fields: ReactNode, submitButton: ReactNode) => ReactNode;
  children?: ReactNode;
}

/** The input that a refusal names: `fields.packs[0].name` is the input `packs.0.name`. */
function inputAtFault(error: unknown, form: HTMLFormElement): HTMLInputElement | null {
  const field = error instanceof ApiError ? error.problem.field : undefined;
  const path = (field ?? '').replace(/\[(\d+)\]/g, '.$1').split('.');
  for (let start = 0; start < path.length; start++) {
    const input = form.elements.namedItem(path.slice(start).join('.'));
    if (input instanceof HTMLElement) return input as HTMLInputElement;
  }
  return null;
}

function SubmitButton<Values>(props: ActionFormProps<Values>): ReactElement {
  const t = useText();
  const notify = useNotify();
  const { reset, getValues } = useFormContext();
  const { isSubmitting, isSubmitSuccessful } = useFormState();
  // Only now may the page be left without the question about unsaved changes.
  const finish = useEffectEvent(() => {
    if (props.doneText !== false) notify(props.doneText ?? t('kit.saved'));
    reset(getValues());
    props.onDone?.();
  });
  useEffect(() => {
    if (isSubmitSuccessful) finish();
  }, [isSubmitSuccessful]);
  return (
    <Button
      type="submit"
      variant="contained"
      color={props.danger ? 'error' : 'primary'}
      loading={isSubmitting}
    >
      {props.submitLabel ?? t('kit.save')}
    </Button>
  );
}

interface GuardProps {
  /** Asks before the page is left with unsaved changes. The router allows one such form a page. */
  guarded?: boolean;
}

/** A form whose refusals appear beside the field at fault, and which keeps what was typed. */
export function ActionForm<Values>(props: ActionFormProps<Values> & GuardProps): ReactElement {
  const failureText = useFailureText();
  const [defaultValues] = useState(props.defaultValues as FieldValues | undefined);
  const [failure, setFailure] = useState<unknown>(null);

  async function onSubmit(values: FieldValues, form: HTMLFormElement): Promise<object | undefined> {
    setFailure(null);
    try {
      await props.submit(values as Values);
      return undefined;
    } catch (error) {
      const input = inputAtFault(error, form);
      input?.focus();
      if (!input) setFailure(error);
      // react-hook-form clears errors under `root` at the next submission.
      return { [input?.name ?? 'root.server']: failureText(error) };
    }
  }

  const fields = (
    <>
      {props.children}
      {failure !== null && <Failure error={failure} />}
    </>
  );
  return (
    <Form
      // Not the row of a surrounding list, which react-admin would take for the form's values.
      record={NO_RECORD}
      defaultValues={defaultValues}
      onSubmit={(values: FieldValues, event?: { target: unknown }) =>
        onSubmit(values, event?.target as HTMLFormElement)
      }
      warnWhenUnsavedChanges={props.guarded}
      disableInvalidFormNotification
      noValidate
    >
      {props.layout(fields, <SubmitButton {...props} />)}
    </Form>
  );
}
