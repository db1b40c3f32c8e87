import { sql } from 'kysely';

import { ITEM_FIELDS, type CatalogContext } from './load-price-list';

// Both functions carry `CostedItem[]` as JSON text, which crosses to a worker thread without being cloned
// object by object.

export function selectCostedItemsJson({
  transaction,
  member,
}: CatalogContext): Promise<{ revision: string; itemsJson: string }> {
  return transaction
    .selectFrom('priceLists')
    .where('companyId', '=', member.companyId)
    .select([
      'revision',
      sql<string>`(
        select coalesce(json_agg(item order by code collate "C"), '[]')::text
        from (
          select ${ITEM_FIELDS}, (
            select unit_cost::text from item_costs
            where company_id = catalog_items.company_id and item_id = catalog_items.id
          ) as "unitCost"
          from catalog_items where company_id = ${member.companyId}
        ) item
      )`.as('itemsJson'),
    ])
    .executeTakeFirstOrThrow();
}

export async function upsertCostedItems(
  { transaction, member: { companyId } }: CatalogContext,
  itemsJson: string,
): Promise<void> {
  await sql`
    with input as (
      select * from json_to_recordset(${itemsJson}) as item (
        id uuid, code text, "nameHe" text, "nameEn" text, category text, unit text, "stockLengthMm" integer,
        "otherStockLengthsMm" integer[], section jsonb, "unitWeightKg" numeric, "unitPrice" numeric,
        "isRetired" boolean, "unitCost" numeric
      )
    ), upserted_items as (
      insert into catalog_items (company_id, id, code, name_he, name_en, category, unit, stock_length_mm,
        other_stock_lengths_mm, section, unit_weight_kg, unit_price, is_retired)
      select ${companyId}, id, code, "nameHe", "nameEn", category, unit, "stockLengthMm",
        "otherStockLengthsMm", section, "unitWeightKg", "unitPrice", "isRetired"
      from input
      on conflict (company_id, id) do update set
        code = excluded.code, name_he = excluded.name_he, name_en = excluded.name_en,
        category = excluded.category, unit = excluded.unit, stock_length_mm = excluded.stock_length_mm,
        other_stock_lengths_mm = excluded.other_stock_lengths_mm, section = excluded.section,
        unit_weight_kg = excluded.unit_weight_kg, unit_price = excluded.unit_price,
        is_retired = excluded.is_retired
    ), deleted_costs as (
      delete from item_costs
      where company_id = ${companyId} and item_id = any(array(select id from input where "unitCost" is null))
    )
    insert into item_costs (company_id, item_id, unit_cost)
    select ${companyId}, id, "unitCost" from input where "unitCost" is not null
    on conflict (company_id, item_id) do update set unit_cost = excluded.unit_cost
  `.execute(transaction);
}
