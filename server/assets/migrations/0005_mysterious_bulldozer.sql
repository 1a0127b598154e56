CREATE INDEX "unread_alerts" ON "alerts" USING btree ("user_id") WHERE not "alerts"."read";--> statement-breakpoint
CREATE INDEX "chat_alerts" ON "alerts" USING btree ("subject_id") WHERE "alerts"."type" <> 'nearby';--> statement-breakpoint
CREATE INDEX "listings_sticker_id_created_at_id_index" ON "listings" USING btree ("sticker_id","created_at","id");