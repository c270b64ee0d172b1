type Control = HTMLInputElement | HTMLTextAreaElement | HTMLSelectElement;

function isTick(control: Control): control is HTMLInputElement {
  return control.type === 'checkbox' || control.type === 'radio';
}

function wasChanged(control: Control): boolean {
  if ('options' in control)
    return control.value !== (control.querySelector<HTMLOptionElement>('[selected]')?.value ?? '');
  if (!isTick(control)) return control.value !== control.defaultValue;
  return (
    control.checked !== control.defaultChecked && (control.checked || control.type === 'checkbox')
  );
}

/**
 * Notes what was typed and chosen before the script arrived. The function that it returns enters it
 * all as if anew, on top of any draft that has been restored in between.
 */
export function readEarlyInput(root: HTMLElement): () => void {
  // The language comes first on the page and must come last here, so that answers are carried over to it.
  const changes = [...root.querySelectorAll<Control>('input, textarea, select')]
    .reverse()
    .filter(wasChanged)
    .map((control) => ({
      control,
      state: isTick(control) ? { checked: control.checked } : { value: control.value },
    }));

  return () => {
    for (const { control, state } of changes) {
      if (control.type !== 'file') Object.assign(control, state);
      control.dispatchEvent(new Event(control.type === 'file' ? 'change' : 'input'));
    }
  };
}
