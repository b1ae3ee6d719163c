import type { customLayoutFields } from '@prumo/core/contracts/payroll/layouts';
import type * as z from 'zod';
import type { SchemaForm } from '../../../../hooks/useSchemaForm';

type Fields = typeof customLayoutFields;

export type LayoutForm = SchemaForm<z.input<Fields>, z.output<Fields>>;

export type ColumnListName = 'columns' | 'dateColumns';
