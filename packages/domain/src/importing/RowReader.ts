import type * as z from 'zod';
import {multiplyDecimals, type Decimal} from '../money';
import {getMappedCell, type ColumnMapping, type ImportField} from './fields';
import {isScientificNotation, parseNumber} from './parseNumber';
import type {DecimalSeparator, ImportIssue, ImportSettings} from './schemas';

const MAX_QUOTED_LENGTH = 60;
const BLANK_PATTERN = /^(-+|—|#?n\/?a|null|nan)$/i;
const TRUE_PATTERN = /^(y|yes|true|1|active|inclusive|incl\.?|हाँ|हां|ஆம்)$/i;
const FALSE_PATTERN =
  /^(n|no|false|0|inactive|draft|archived|exclusive|excl\.?|नहीं|இல்லை)$/i;

const ISSUE_CODES_BY_RULE: Record<string, ImportIssue['code']> = {
  maxDecimalPlaces: 'tooManyDecimals',
  nonNegative: 'negativeNumber',
  too_big: 'tooLong',
};

export interface FileContext {
  headers: readonly string[];
  /** The separator that the file's unambiguous numbers use. */
  inferredSeparator: DecimalSeparator | null;
  settings: ImportSettings;
}

/** Reads typed values from one row. A blank cell gives undefined; so does a bad one, which also adds an issue. */
export class RowReader {
  /** Errors that apply only if the row matches no stored record. */
  readonly creationIssues: ImportIssue[] = [];

  constructor(
    readonly file: FileContext,
    private readonly cells: readonly string[],
    readonly issues: ImportIssue[] = [],
  ) {}

  /** Returns a reader of the same row that takes its fields from other columns, and adds to the same issues. */
  remapColumns(mapping: ColumnMapping): RowReader {
    const settings = {...this.file.settings, mapping};
    return new RowReader({...this.file, settings}, this.cells, this.issues);
  }

  getHeader(field: ImportField): string {
    return getMappedCell(this.file.headers, this.file.settings.mapping, field);
  }

  getText(field: ImportField): string | undefined {
    const text = getMappedCell(this.cells, this.file.settings.mapping, field);
    return text === '' || (field !== 'name' && BLANK_PATTERN.test(text))
      ? undefined
      : text;
  }

  createIssue(
    code: ImportIssue['code'],
    field: ImportField,
    detail?: string,
  ): ImportIssue {
    const characters = [...(this.getText(field) ?? '')];
    return {
      code,
      field,
      value: characters.slice(0, MAX_QUOTED_LENGTH).join(''),
      detail,
    };
  }

  addIssue(
    code: ImportIssue['code'],
    field: ImportField,
    detail?: string,
  ): undefined {
    this.issues.push(this.createIssue(code, field, detail));
  }

  validate<Value>(
    field: ImportField,
    value: string | undefined,
    schema: z.ZodType<Value>,
  ): Value | undefined {
    if (value === undefined) {
      return undefined;
    }
    const {data, error} = schema.safeParse(value);
    const issue = error?.issues[0];
    if (issue) {
      const rule =
        issue.code === 'custom' ? String(issue.params?.rule) : issue.code;
      this.addIssue(ISSUE_CODES_BY_RULE[rule] ?? 'invalidValue', field);
    }
    return data;
  }

  readText(field: ImportField, schema: z.ZodType<string>): string | undefined {
    return this.validate(field, this.getText(field), schema);
  }

  readNumber(
    field: ImportField,
    text = this.getText(field),
  ): Decimal | undefined {
    if (text === undefined) {
      return undefined;
    }
    const readings = parseNumber(text);
    const {'.': pointReading, ',': commaReading} = readings;
    if (
      pointReading === null ||
      commaReading === null ||
      pointReading === commaReading
    ) {
      return (
        pointReading ??
        commaReading ??
        this.addIssue(
          isScientificNotation(text) ? 'scientificNotation' : 'notANumber',
          field,
        )
      );
    }
    const {settings, inferredSeparator} = this.file;
    const separator = settings.decimalSeparator ?? inferredSeparator;
    const value = separator === ',' ? commaReading : pointReading;
    if (!settings.decimalSeparator) {
      this.addIssue(
        separator ? 'numberInterpreted' : 'ambiguousNumber',
        field,
        separator ? value : `${pointReading} / ${commaReading}`,
      );
    }
    return separator ? value : undefined;
  }

  /** Returns the amount in the currency's main unit. */
  readAmount(
    field: ImportField,
    schema: z.ZodType<Decimal>,
    text = this.getText(field),
  ): Decimal | undefined {
    const amount = this.readNumber(field, text);
    const isMinor = this.file.settings.amountUnit === 'minor';
    return this.validate(
      field,
      amount && isMinor ? multiplyDecimals(amount, '0.01') : amount,
      schema,
    );
  }

  readBoolean(
    field: ImportField,
    issueCode: ImportIssue['code'] = 'notYesOrNo',
  ): boolean | undefined {
    const text = this.getText(field);
    if (text === undefined) {
      return undefined;
    }
    return (
      TRUE_PATTERN.test(text) ||
      (FALSE_PATTERN.test(text) ? false : this.addIssue(issueCode, field))
    );
  }

  /** Reads a barcode or a phone number. One that lost digits is ignored for a stored record, and stops a new one unless hasAlternative. */
  readDigits(field: ImportField, hasAlternative = false): string | undefined {
    // ="0123" and '0123 are how exports force a spreadsheet to keep text; "123.0" went through a float column.
    const text = this.getText(field)?.replace(
      /^="(.*)"$|^'(.+)$|^(\d{8,})\.0+$/,
      '$1$2$3',
    );
    if (text && isScientificNotation(text)) {
      if (!hasAlternative) {
        this.creationIssues.push(this.createIssue('scientificNotation', field));
      }
      return this.addIssue('damagedValueIgnored', field);
    }
    return text && text !== '0' ? text : undefined;
  }
}

/** A row's values, with what identifies its record. */
export interface ParsedRow<Values> {
  name?: string;
  /** Normalized codes or phone numbers. Each belongs to one record. */
  keys: {field: ImportField; key: string}[];
  /** Keys that the record takes, but that do not identify it. Each has the reader of its column. */
  secondaryKeys?: {field: ImportField; key: string; source: RowReader}[];
  values: Values;
}

/** Drops the fields that a row left blank, so that spreading it keeps stored values. */
export function omitUndefined<Values extends object>(
  values: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  ) as Partial<Values>;
}
