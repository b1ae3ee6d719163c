ALTER TABLE "companies"
  ALTER COLUMN "cnpj" DROP NOT NULL,
  ADD COLUMN "nickname" text,
  ADD COLUMN "cpf" text,
  ADD COLUMN "caepf" text,
  ADD COLUMN "cno" text,
  ADD CONSTRAINT "companies_cpf" UNIQUE("cpf");
