import { PbfReader } from 'pbf';

/** Every value of one field of a message. */
function valuesOf<Value>(
  message: unknown,
  field: number,
  read: (reader: PbfReader) => Value
): Value[] {
  if (!ArrayBuffer.isView(message)) return [];
  return new PbfReader(message as Uint8Array).readFields<Value[]>(
    (tag, values, reader) => {
      if (tag === field) values.push(read(reader));
    },
    []
  );
}

export const numberField = (message: unknown, field: number): number =>
  valuesOf(message, field, (reader) => reader.readVarint())[0] ?? 0;

export const textField = (message: unknown, field: number): string =>
  valuesOf(message, field, (reader) => reader.readString())[0] ?? '';

export const messageFields = (message: unknown, field: number): Uint8Array[] =>
  valuesOf(message, field, (reader) => reader.readBytes());
