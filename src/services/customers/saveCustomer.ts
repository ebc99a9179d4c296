import { runWrite } from '../../database/write/runWrite';
import { getChangedFields, type Edit } from '../../domain/edits';
import { customerInputSchema, type CustomerInput } from '../../domain/inputs';
import { findEditedRow } from '../findEditedRow';
import type { ServiceContext } from '../serviceContext';

export async function saveCustomer(
  context: ServiceContext,
  edit: Edit<CustomerInput>,
): Promise<void> {
  const input = customerInputSchema.parse(edit.input);
  await runWrite(context, async (writer) => {
    const storedCustomer = await findEditedRow(writer, 'customers', edit);
    const customer = storedCustomer
      ? { ...storedCustomer, ...getChangedFields(edit.initialInput, input), deletedAt: null }
      : { ...input, id: edit.id, createdAt: writer.now };
    await writer.saveRows('customers', [customer]);
  });
}
