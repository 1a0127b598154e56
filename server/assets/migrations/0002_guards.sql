-- Rules that hold for plain SQL too.

-- A new sticker takes the catalog's next position, and keeps it and its id for good: every album's
-- bit strings and counts depend on both.
CREATE FUNCTION guard_sticker() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' THEN
    RAISE 'Stickers are never deleted, as collectors may hold them. Set retired = true instead.';
  ELSIF TG_OP = 'UPDATE' THEN
    IF (NEW.id, NEW.catalog_id, NEW.position) IS DISTINCT FROM (OLD.id, OLD.catalog_id, OLD.position) THEN
      RAISE 'A sticker''s id, catalog_id and position are permanent. To move it, change sort_order.';
    END IF;
  ELSE
    PERFORM FROM catalogs WHERE id = NEW.catalog_id FOR NO KEY UPDATE;
    IF NEW.position IS NULL THEN
      SELECT coalesce(max(position) + 1, 0) INTO NEW.position FROM stickers WHERE catalog_id = NEW.catalog_id;
    ELSIF NEW.position NOT BETWEEN 0 AND 9999 THEN
      RAISE 'Leave position out, and the next free one is taken.';
    END IF;
    IF NEW.sort_order IS NULL THEN
      SELECT coalesce(max(sort_order) + 1, 0) INTO NEW.sort_order FROM stickers WHERE catalog_id = NEW.catalog_id;
    END IF;
    NEW.id := coalesce(NEW.id, NEW.catalog_id || ':' || NEW.position);
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER guard_sticker BEFORE INSERT OR UPDATE OR DELETE ON stickers
  FOR EACH ROW EXECUTE FUNCTION guard_sticker();
--> statement-breakpoint

-- Every process drops its copy of a catalog when the revision changes.
CREATE FUNCTION renew_catalogs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalogs SET revision = gen_random_uuid();
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER renew_catalogs AFTER INSERT OR UPDATE ON stickers
  FOR EACH STATEMENT EXECUTE FUNCTION renew_catalogs();
--> statement-breakpoint
CREATE TRIGGER renew_catalogs AFTER INSERT OR UPDATE OR DELETE ON sections
  FOR EACH STATEMENT EXECUTE FUNCTION renew_catalogs();
--> statement-breakpoint
CREATE TRIGGER renew_catalogs AFTER UPDATE OF name, provisional ON catalogs
  FOR EACH STATEMENT EXECUTE FUNCTION renew_catalogs();
--> statement-breakpoint

-- An album is always in its owner's zone.
CREATE FUNCTION place_album() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT zone_id INTO NEW.zone_id FROM users WHERE id = NEW.user_id FOR SHARE;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER place_album BEFORE INSERT ON user_albums FOR EACH ROW EXECUTE FUNCTION place_album();
--> statement-breakpoint
CREATE FUNCTION move_albums() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE user_albums SET zone_id = NEW.zone_id WHERE user_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER move_albums AFTER UPDATE OF zone_id ON users
  FOR EACH ROW WHEN (OLD.zone_id IS DISTINCT FROM NEW.zone_id) EXECUTE FUNCTION move_albums();
--> statement-breakpoint
