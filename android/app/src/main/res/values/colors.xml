<resources>
  <color name="brand">#1663D6</color>
  <color name="background">#F5F7FA</color>
</resources>
