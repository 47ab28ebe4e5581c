import escapeHtml from 'escape-html';

/** Markup that is safe to send. Only `html` creates it. */
export interface Html {
  readonly markup: string;
}

type Interpolation = string | Html | Html[] | null;

function renderInterpolation(value: Interpolation): string {
  if (typeof value === 'string') {
    return escapeHtml(value);
  }
  return Array.isArray(value) ? value.map(renderInterpolation).join('') : (value?.markup ?? '');
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderInterpolation)) };
}
