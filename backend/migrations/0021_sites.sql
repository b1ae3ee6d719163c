CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"folded_name" text GENERATED ALWAYS AS (lower(translate(name, 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑáàâãäéèêëíìîïóòôõöúùûüçñ', 'aaaaaeeeeiiiiooooouuuucnaaaaaeeeeiiiiooooouuuucn'))) STORED NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_m" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "sites_name" UNIQUE("company_id","folded_name")
);
--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint

ALTER TABLE "assignments" ADD COLUMN "site_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
-- Each place that a company's shifts ever had becomes one site, named after a shift that had it.
-- The places of the latest versions come first, so the plain names are theirs.
DO $$
DECLARE
  place record;
  attempt integer;
BEGIN
  FOR place IN
    SELECT company_id, (value ->> 'siteLat')::float8 AS lat, (value ->> 'siteLng')::float8 AS lng,
      (value ->> 'radiusM')::int AS radius_m, (array_agg(name ORDER BY active DESC, name))[1] AS name
    FROM shift_versions JOIN shifts ON shifts.id = shift_id
    WHERE value ->> 'siteLat' IS NOT NULL
    GROUP BY 1, 2, 3, 4 ORDER BY max(effective_from) DESC
  LOOP
    attempt := 1;
    LOOP
      INSERT INTO sites (company_id, name, lat, lng, radius_m)
      VALUES (place.company_id,
        CASE attempt WHEN 1 THEN place.name ELSE left(place.name, 90) || ' (' || attempt || ')' END,
        place.lat, place.lng, place.radius_m)
      ON CONFLICT DO NOTHING;
      EXIT WHEN FOUND;
      attempt := attempt + 1;
    END LOOP;
  END LOOP;
END $$;
--> statement-breakpoint
UPDATE shift_versions SET value = (value - 'siteLat' - 'siteLng') || jsonb_build_object('siteIds', (
  SELECT coalesce(jsonb_agg(sites.id), '[]') FROM sites JOIN shifts USING (company_id)
  WHERE shifts.id = shift_id AND lat = (value ->> 'siteLat')::float8
    AND lng = (value ->> 'siteLng')::float8 AND radius_m = (value ->> 'radiusM')::int));
--> statement-breakpoint
UPDATE dated_changes
SET parts = (parts - 'siteLat' - 'siteLng') || jsonb_build_object('siteIds', value -> 'siteIds')
FROM shift_versions
WHERE shift_id = record_id AND shift_versions.effective_from = dated_changes.effective_from
  AND (parts ?| ARRAY['siteLat', 'siteLng'] OR (parts ? 'radiusM' AND value -> 'siteIds' <> '[]'));
