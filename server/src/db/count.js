export const countRows = async (selectFrom) =>
  (await selectFrom.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count;
