<!-- Written by `npm run generate:icons`. -->
<resources>
    <color name="background">#15191B</color>
    <color name="primary">#6FD0C8</color>
</resources>
