-- ANALYZE sorts a sample of each column. For boundaries and change data that takes most of its time, during which
-- the embedded store answers nobody, and no plan depends on the result.
alter table plots alter geometry set statistics 0;
alter table supplier_plots alter geometry set statistics 0;
alter table changes alter data set statistics 0;
alter table change_personal alter data set statistics 0;
